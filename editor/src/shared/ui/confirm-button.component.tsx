import { useState } from 'react';
import { useAction } from '../../core/action.hook';
import { Confirm } from './confirm.component';
import { Failure } from './failure.component';

interface Props {
  label: string;
  question: string;
  perform: () => Promise<unknown>;
}

export function ConfirmButton({ label, question, perform }: Props) {
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useAction(perform);
  return (
    <>
      <button disabled={busy} onClick={() => setAsking(true)}>
        {label}
      </button>
      <Failure error={error} />
      {asking && (
        <Confirm
          question={question}
          action={label}
          onConfirm={() => run()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
