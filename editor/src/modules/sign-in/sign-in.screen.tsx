import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../core/action.hook';
import { call, Refused, UNAUTHORIZED } from '../../core/backend';
import { setEditorToken } from '../../core/session';
import { Failure } from '../../shared/ui/failure.component';
import { Field } from '../../shared/ui/field.component';

async function signIn(typed: string) {
  // An input method may have typed it full-width, and a header takes ASCII alone.
  const token = typed.normalize('NFKC').replace(/[^!-~]/g, '');
  await call(z.unknown(), { url: '/admin/records', token });
  setEditorToken(token);
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { register, handleSubmit } = useForm({ defaultValues: { token: '' } });
  const { run, busy, error } = useAction(signIn);
  const isWrong = error instanceof Refused && error.status === UNAUTHORIZED;
  return (
    <form
      className="card narrow"
      onSubmit={event => void handleSubmit(({ token }) => run(token))(event)}
    >
      <Field label={t('signIn.token')} hint={t('signIn.hint')}>
        <input
          type="password"
          autoComplete="current-password"
          autoFocus
          required
          {...register('token')}
        />
      </Field>
      <Failure
        error={isWrong ? new Refused(t('signIn.wrong'), UNAUTHORIZED) : error}
      />
      <button className="filled" disabled={busy}>
        {t('signIn.in')}
      </button>
    </form>
  );
}
