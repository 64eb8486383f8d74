import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow, Stack, Text } from '@/components/core';
import { radius } from '@/constants';
import type { UserNotification } from '@/domain/notifications/schemas';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { formatDate, formatTime, formatWeekdayDate } from '@/lib/format';
import type { AlertTarget } from '@/lib/push/alerts';
import { describeNotification } from '@/lib/push/alertTexts';

import { notificationAppearances } from './notificationAppearances';

interface NotificationRowProps {
  notification: UserNotification;
  nowMs: number;
  onOpen: (target: AlertTarget) => void;
}

export function NotificationRow({ notification, nowMs, onOpen }: NotificationRowProps): ReactNode {
  const styles = useStyles();
  const { type, createdAt, readAt } = notification;
  const { title, body, target } = describeNotification(notification);
  const { icon, tone } = notificationAppearances[type];
  const time =
    formatDate(createdAt) === formatDate(nowMs) ? formatTime(createdAt) : formatWeekdayDate(createdAt);
  return (
    <ListRow
      isCard
      icon={icon}
      tone={readAt ? 'neutral' : tone}
      title={title}
      subtitle={body}
      trailing={
        <Stack gap="sm" align="end" style={styles.trailing}>
          <Text variant="labelMedium" color={readAt ? 'muted' : 'accent'} isTabular>
            {time}
          </Text>
          {!readAt && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
        </Stack>
      }
      onPress={() => onOpen(target)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  trailing: { alignSelf: 'flex-start', paddingTop: 3 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.secondary },
}));
