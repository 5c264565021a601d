import { useEffect, useState } from 'react';
import { signInClosed } from '../../../hooks/requireAccount';
import { useAppState } from '../../../hooks/useStore';
import { goBack, goHome, type ScreenProps } from '../../../services/navigation';
import { CodeStep } from './steps/CodeStep';
import { PhoneStep, type SentCode } from './steps/PhoneStep';
import { ProfileStep } from './steps/ProfileStep';

export default function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const hasProfile = useAppState(({ session }) => session.me?.hasProfile);
  const [sent, setSent] = useState<SentCode>();
  const [isAtCode, setIsAtCode] = useState(false);
  useEffect(() => () => signInClosed.emit(), []);
  // A sign-in that a write asked for goes back to it. One begun for its own sake leads to Home.
  const returns = route.params?.then === 'back';
  useEffect(() => {
    if (hasProfile) (returns ? goBack : goHome)();
  }, [hasProfile, returns]);

  function showCode(next: SentCode) {
    setSent(next);
    setIsAtCode(true);
  }
  if (hasProfile !== undefined) return hasProfile ? null : <ProfileStep />;
  return sent && isAtCode ? (
    <CodeStep sent={sent} onResent={setSent} onBack={() => setIsAtCode(false)} />
  ) : (
    <PhoneStep earlier={sent} onSent={showCode} />
  );
}
