import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReceivedFeedback } from '@ttr/contract';
import { useTranslation } from 'react-i18next';
import { showTime } from '../../shared/network/local-time';
import { useNetwork } from '../../shared/network/network.provider';
import { ExportHeading } from '../../shared/ui/export-heading.component';
import { Loaded } from '../../shared/ui/loaded.component';
import { FEEDBACK_URL, inboxQuery } from './feedback.repository';

function FeedbackCard({ feedback }: { feedback: ReceivedFeedback }) {
  const { t } = useTranslation();
  const { zone } = useNetwork();
  const { category, receivedAt, appVersion: version, text } = feedback;
  return (
    <article className="card">
      <div className="row">
        <span className="badge primary">
          {t(`feedback.categories.${category}`)}
        </span>
        <small>
          {showTime(receivedAt, zone)}
          {version && ` · ${t('feedback.version', { version })}`}
        </small>
      </div>
      <p>{text}</p>
    </article>
  );
}

export function FeedbackScreen() {
  const { t } = useTranslation();
  const inbox = useInfiniteQuery(inboxQuery);
  return (
    <section className="stack">
      <ExportHeading
        title={t('feedback.inbox')}
        url={FEEDBACK_URL}
        fileName="feedback"
      />
      <Loaded query={inbox}>
        {received =>
          received.length === 0 ? (
            <p className="card empty">{t('feedback.none')}</p>
          ) : (
            received.map(feedback => (
              <FeedbackCard key={feedback.number} feedback={feedback} />
            ))
          )
        }
      </Loaded>
      {inbox.hasNextPage && (
        <button
          disabled={inbox.isFetchingNextPage}
          onClick={() => void inbox.fetchNextPage()}
        >
          {t('feedback.older')}
        </button>
      )}
    </section>
  );
}
