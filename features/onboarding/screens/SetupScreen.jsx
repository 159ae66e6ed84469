// The profile form on first launch. Once it is saved, the launch gate opens Accounts.
import UserRound from 'lucide-react-native/icons/user-round';
import ProfileForm from '@/features/profile/components/ProfileForm';
import Prompt from '@/shared/components/cards/Prompt';

export default function SetupScreen() {
  return (
    <ProfileForm
      intro={
        <Prompt isPage icon={UserRound} title="About you" text="Three answers to get started." />
      }
    />
  );
}
