import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type IconName } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

interface StatementCardProps {
  title: string;
  icon: IconName;
  iconColor?: string;
  statements: string[];
}

/** A titled list of sentences, with `icon` as the bullet. */
export function StatementCard({
  title,
  icon,
  iconColor = colors.brand,
  statements,
}: StatementCardProps): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {statements.map((statement) => (
        <View key={statement} style={styles.statement}>
          <View style={styles.bullet}>
            <Icon name={icon} size={18} color={iconColor} />
          </View>
          <Text style={styles.text}>{statement}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.sm },
  bullet: { paddingTop: 3 },
  text: { flex: 1 },
});
