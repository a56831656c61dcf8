import { defineStrings, type Translation } from '../../i18n';

const en = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  hint: 'Pinch or double-tap to zoom',
};

const ja: Translation<typeof en> = {
  zoomIn: '拡大',
  zoomOut: '縮小',
  hint: 'ピンチやダブルタップで拡大できます',
};

export const { useT } = defineStrings('zoom', { en, ja });
