import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';

/** Replaces expo-camera's native view. It is ready at once and records until it is stopped. */
export class FakeCameraView extends Component<CameraViewProps> {
  stopRecording = () => {};

  componentDidMount() {
    this.props.onCameraReady?.();
  }

  recordAsync() {
    return new Promise<void>((resolve) => (this.stopRecording = resolve));
  }

  render() {
    return null;
  }
}
