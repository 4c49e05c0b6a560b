import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { buildErrorToast, useToast } from '../../hooks/useToast';
import { useEngine } from '../../store/EngineProvider';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  email: string;
  onResent: () => void;
}

export function ResendButton({ email, onResent }: Props): ReactNode {
  const engine = useEngine();
  const showToast = useToast();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isCountingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) return;
    // Timers pause while the user is in the mail app, so the countdown reads the clock.
    const startTime = Date.now();
    const interval = setInterval(
      () => setRemainingSeconds(RESEND_DELAY_SECONDS - differenceInSeconds(Date.now(), startTime)),
      500,
    );
    return () => clearInterval(interval);
  }, [isCountingDown]);

  const codeRequest = useMutation({
    mutationFn: () => engine.requestCode(email),
    onSuccess: () => {
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showToast({ message: 'We sent you a new code' });
      onResent();
    },
    onError: (error) => showToast(buildErrorToast(error)),
  });

  return (
    <Button
      label={isCountingDown ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      variant="text"
      isDisabled={isCountingDown}
      isLoading={codeRequest.isPending}
      onPress={codeRequest.mutate}
    />
  );
}
