/** NetInfo listens to `navigator.connection` where there is one, which misses some changes. */
export function watchNetwork(onChange: (online: boolean) => void) {
  const report = () => onChange(navigator.onLine)
  window.addEventListener('online', report)
  window.addEventListener('offline', report)
  report()
  return () => {
    window.removeEventListener('online', report)
    window.removeEventListener('offline', report)
  }
}
