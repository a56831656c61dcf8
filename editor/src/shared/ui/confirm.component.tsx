import { useId } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  question: string;
  action: string;
  onConfirm: () => void;
  onClose: () => void;
}

function showModal(dialog: HTMLDialogElement | null) {
  if (dialog && !dialog.open) dialog.showModal();
}

/** Asks before something that can't be taken back. */
export function Confirm({ question, action, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const id = useId();
  return (
    <dialog ref={showModal} aria-labelledby={id} onClose={onClose}>
      <form method="dialog" className="stack">
        <p id={id}>{question}</p>
        <div className="row end">
          <button>{t('common.cancel')}</button>
          <button className="filled" onClick={onConfirm}>
            {action}
          </button>
        </div>
      </form>
    </dialog>
  );
}
