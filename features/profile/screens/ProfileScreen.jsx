// The profile form, at any time after Setup.
import { useLeave } from '@/shared/hooks/useLeave';
import ProfileForm from '../components/ProfileForm';

export default function ProfileScreen() {
  return <ProfileForm onSaved={useLeave()} />;
}
