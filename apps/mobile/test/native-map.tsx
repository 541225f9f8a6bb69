import { Component, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

// Stands in for react-native-maps.

export default class MapView extends Component<PropsWithChildren> {
  animateToRegion() {}
  override render() {
    return this.props.children;
  }
}

export const Marker = (props: ViewProps) => <View {...props} />;
export const Polyline = View;
