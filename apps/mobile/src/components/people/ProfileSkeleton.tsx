import { Skeleton, Stack } from '@/components/ui'

export function ProfileSkeleton() {
  return (
    <Stack align="center" role="progressbar" aria-label="Loading">
      <Skeleton round width={104} height={104} />
      <Skeleton width={160} height={24} />
      <Skeleton width={100} />
      <Skeleton height={48} />
      <Skeleton height={140} />
    </Stack>
  )
}
