import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

/** The signature in react-native-web, which React Native's own types do not describe. */
type RunApplication = (name: string, parameters: { rootTag: HTMLElement }) => { unmount(): void };

/** Renders `Component` into `rootTag`, and returns the function that unmounts it. */
export function mountComponent(Component: ComponentType, rootTag: HTMLElement): () => void {
  AppRegistry.registerComponent('Twolobe', () => Component);
  const application = (AppRegistry.runApplication as unknown as RunApplication)('Twolobe', {
    rootTag,
  });
  return () => application.unmount();
}
