import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/core';

/** Two fields side by side, which stack when the width does not fit both. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <Row gap="md" align="start" canWrap>
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
