// The profile form on first launch. Once it is saved, the launch gate opens Accounts.
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import ProfileForm from '@/features/profile/components/ProfileForm';
import Prompt from '@/shared/components/cards/Prompt';
import WelcomeScreen from './WelcomeScreen';

export default function SetupScreen() {
  // Back leads to Welcome, where a backup can be restored. The empty profile stays for the next Start.
  const [isBack, setBack] = useState(false);
  if (isBack) return <WelcomeScreen onStart={() => setBack(false)} />;

  return (
    <ProfileForm
      onLeave={() => setBack(true)}
      intro={
        <Prompt isPage icon={UserRound} title="About you" text="Three answers to get started." />
      }
    />
  );
}
