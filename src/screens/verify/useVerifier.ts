import { useEffect, useState } from 'react';

import { Verifier } from '../../core/verify/Verifier';
import { useToolkit } from '../../ui/AppRuntime';

/** Neither field is set while the session is being created. */
interface VerifierResult {
  verifier?: Verifier;
  error?: Error;
}

/** Runs a Verify session while the component is mounted. */
export function useVerifier(mapRefId: string): VerifierResult {
  const toolkit = useToolkit();
  const [result, setResult] = useState<VerifierResult>({});
  useEffect(() => {
    const creation = Verifier.create(toolkit, mapRefId).then<VerifierResult, VerifierResult>(
      (verifier) => {
        verifier.start();
        return { verifier };
      },
      (error: Error) => ({ error }),
    );
    void creation.then(setResult);
    return () => {
      creation
        .then(({ verifier }) => verifier?.finish())
        .catch((error) => toolkit.logger.logError('verify_finish_failed', error));
    };
  }, [toolkit, mapRefId]);
  return result;
}
