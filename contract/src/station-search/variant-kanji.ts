/** Old or variant forms met in place names, each followed by today's usual form. */
const PAIRS =
  '澤沢 濱浜 濵浜 邊辺 邉辺 嶋島 嶌島 﨑崎 嵜崎 碕崎 髙高 龍竜 瀧滝 國国 廣広 櫻桜 條条 ' +
  '驛駅 鐵鉄 學学 會会 藏蔵 惠恵 榮栄 德徳 黑黒 淺浅 眞真 萬万 與与 圓円 當当 鹽塩 關関 ' +
  '舘館 冨富 峯峰 嶽岳 淵渕 渊渕 檜桧 曾曽 槇槙 籠篭 鶯鴬 麴麹 諫諌 舊旧 ' +
  '壽寿 寶宝 齋斎 齊斉 兒児 彌弥 瀨瀬 橫横 穗穂 稻稲 豐豊 莊荘 縣県 區区 總総 藝芸 鷗鴎 ' +
  '莵菟 螢蛍 蘆芦 薗園 桒桑 栁柳 埜野 溫温 綠緑 靜静 乘乗 兩両 狹狭 臺台 劍剣 劔剣 剱剣 ' +
  '藪薮 禰祢 餠餅 鄕郷 戶戸 淸清 靑青 內内 實実 來来 樂楽 觀観 淨浄 鰺鯵 竈竃 𠮷吉';

export const USUAL_KANJI: ReadonlyMap<string, string> = new Map(
  PAIRS.split(' ').map(pair => [pair.slice(0, -1), pair.slice(-1)]),
);
