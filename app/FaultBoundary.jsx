// Catches a fault in rendering, and offers a way on. It never touches the saved data.
import { hide as hideSplash } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import ActionButton from '@/shared/components/buttons/ActionButton';
import { resetDial } from '@/store/planStore';
import ProblemPage from './ProblemPage';

export default class FaultBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    hideSplash();
  }

  tryAgain = () => {
    resetDial();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ProblemPage
        header={this.props.header}
        icon={CircleAlert}
        tone="bad"
        title="Something went wrong"
        text="Your saved data is safe and has not been changed."
      >
        <ActionButton label="Try again" onPress={this.tryAgain} />
      </ProblemPage>
    );
  }
}
