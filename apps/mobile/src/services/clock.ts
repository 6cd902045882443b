import AsyncStorage from '@react-native-async-storage/async-storage'
import { SECOND } from '@romp/shared'
import { create } from 'zustand'

const KEY = 'romp.clock-offset'

/** A smaller difference is only the network's delay. */
const TOLERANCE_MS = SECOND / 2

const offset = create(() => 0)

/** The server's time in milliseconds. The phone's own clock may be hours off. */
export const serverNow = () => Date.now() + offset.getState()

export function setServerTime(serverTime: string) {
  const measured = Date.parse(serverTime) - Date.now()
  if (Math.abs(measured - offset.getState()) < TOLERANCE_MS) return
  offset.setState(measured)
  AsyncStorage.setItem(KEY, String(measured)).catch(() => undefined)
}

/** Lets a cold start judge cached times before the server has answered. */
export async function restoreClock() {
  offset.setState(Number(await AsyncStorage.getItem(KEY)) || 0)
}

/** Fires when `serverNow` jumps, so that timers aimed at a server time can be set again. */
export const onClockChange = (listener: () => void) => offset.subscribe(listener)
