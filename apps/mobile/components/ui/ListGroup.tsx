import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Panel } from './Panel';

export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="sectionLabel" tone="secondary" style={styles.aside}>
      {children}
    </AppText>
  );
}

/** A card of rows, with a hairline between each two. */
export function ListGroup({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      {title ? <GroupLabel>{title}</GroupLabel> : null}
      <Panel>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
      </Panel>
      {footer ? (
        <AppText variant="footnote" tone="secondary" style={styles.aside}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  aside: { paddingHorizontal: space.lg },
  hairline: { marginLeft: space.lg },
});
