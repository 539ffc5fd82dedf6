import { Component, type PropsWithChildren } from 'react';
import { CrashScreen } from '../screens/crash-screen';

/** Keeps a failure to its own screen, so that the others and the way back still work. */
export class ScreenBoundary extends Component<PropsWithChildren, { error?: Error }> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError = (error: Error) => ({ error });

  override render() {
    const { error } = this.state;
    return error ? (
      <CrashScreen error={error} retry={async () => this.setState({ error: undefined })} />
    ) : (
      this.props.children
    );
  }
}
