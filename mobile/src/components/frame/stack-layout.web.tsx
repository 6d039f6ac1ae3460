import { StyleSheet, View } from 'react-native';

import type { StackLayout } from './stack-layout';

/**
 * The router's own layout takes covered screens out of the page. Going back then lays out all their
 * text again, and a windowed list, finding its rows 0 high, draws every one. These keep their size.
 */
export const stackLayout: StackLayout = ({ state, descriptors }) => (
  <View style={styles.stack}>
    {state.routes.map(({ key }, index) => (
      <div key={key} className={index === state.index ? 'screen' : 'screen covered'}>
        {descriptors[key]?.render()}
      </div>
    ))}
  </View>
);

const styles = StyleSheet.create({ stack: { flex: 1 } });
