import { useQuery } from '@tanstack/react-query';
import { textIn, type DisruptionBoard } from '@ttr/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shared/i18n/i18n';
import { LineLabel } from '../../shared/network/line-label.component';
import { showTime } from '../../shared/network/local-time';
import { useNetwork } from '../../shared/network/network.provider';
import { ConfirmButton } from '../../shared/ui/confirm-button.component';
import { Loaded } from '../../shared/ui/loaded.component';
import { BoardForm } from './board-form.component';
import { boardQuery, takeDown } from './board.repository';

function BoardOnShow({ board }: { board: DisruptionBoard }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { zone } = useNetwork();
  const described = { description: t('board.image'), ...board };
  return (
    <article className="card">
      <img
        src={board.imageUrl}
        alt={textIn(language, described, 'description')}
      />
      <div className="row">
        {board.altTransferLineIds.map(id => (
          <LineLabel key={id} id={id} />
        ))}
      </div>
      <div className="row">
        <small className="grow">
          {t('board.publishedAt', { time: showTime(board.publishedAt, zone) })}
        </small>
        <ConfirmButton
          label={t('board.takeDown')}
          question={t('board.takeDownQuestion')}
          perform={() => takeDown(board)}
        />
      </div>
    </article>
  );
}

export function BoardScreen() {
  const { t } = useTranslation();
  const query = useQuery(boardQuery);
  return (
    <div className="columns">
      <section className="stack">
        <h2>{t('board.new')}</h2>
        <BoardForm />
      </section>
      <section className="stack">
        <h2>{t('board.current')}</h2>
        <Loaded query={query}>
          {board =>
            board ? (
              <BoardOnShow board={board} />
            ) : (
              <p className="card empty">{t('board.none')}</p>
            )
          }
        </Loaded>
      </section>
    </div>
  );
}
