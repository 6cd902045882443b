import { notification as notificationSchema, PRODUCT_NAME } from '@romp/shared'
import * as Notifications from 'expo-notifications'
import type { Banners } from './banner-types'

const CHANNEL = 'alerts'

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
})

export const banners: Banners = {
  async register() {
    // Android 13 shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: `${PRODUCT_NAME} alerts`,
      importance: Notifications.AndroidImportance.HIGH,
    })
    if (!(await Notifications.requestPermissionsAsync()).granted) return null
    // A build without the store's push credentials has no token, and its banners still work.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null)
    return typeof token?.data === 'string' ? token.data : null
  },

  async show(notification) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { title: notification.title, body: notification.body, data: notification },
      trigger: { channelId: CHANNEL },
    })
    return true
  },

  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const tapped = notificationSchema.safeParse(response?.notification.request.content.data).data
      if (!tapped) return
      Notifications.clearLastNotificationResponse()
      listener(tapped)
    }
    // The tap that started the app came before there was a listener.
    open(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    return () => subscription.remove()
  },

  clear: () => void Notifications.dismissAllNotificationsAsync(),
}
