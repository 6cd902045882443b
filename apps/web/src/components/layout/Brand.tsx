import { PawPrint } from 'lucide-react'
import { PRODUCT_NAME } from '@romp/shared'

export function Brand({ suffix }: { suffix?: string }) {
  return (
    <p className="flex items-center gap-3 text-lg font-bold">
      <span className="grid size-10 shrink-0 place-items-center rounded-xl bg-primary text-on-primary">
        <PawPrint size={22} />
      </span>
      {PRODUCT_NAME} {suffix}
    </p>
  )
}
