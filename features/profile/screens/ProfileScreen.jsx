// The profile form, at any time after Setup.
import ProfileForm from '../components/ProfileForm';

export default function ProfileScreen({ navigation }) {
  return <ProfileForm onSaved={() => navigation.goBack()} />;
}
