import {
  DISPUTE_WINDOW_HOURS,
  formatCents,
  FREE_CANCELLATION_HOURS,
  isStay,
  type BookingQuote,
  type Dog,
  type Provider,
} from '@romp/shared'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { Controller } from 'react-hook-form'
import type { Offer } from '@/components/providers/offers'
import {
  Button,
  ChipGroup,
  FormError,
  FormText,
  Notice,
  QueryView,
  Screen,
  Skeleton,
  Stack,
} from '@/components/ui'
import { useServerInfo } from '@/hooks/api/account'
import { NEEDS_CONNECTION } from '@/hooks/api/bookings'
import { plural } from '@/lib/format'
import { FEE_LABEL, MoneyCard } from './MoneyCard'
import { PaymentsNote } from './PaymentsNote'
import { SlotFields } from './SlotFields'
import { useBookingForm } from './use-booking-form'

const PROTECTION = [
  'You are charged only if the request is accepted.',
  `Cancel ${FREE_CANCELLATION_HOURS} hours or more before for a full refund, or later for half.`,
  'If the provider cancels, you get everything back.',
  `We hold the money until ${DISPUTE_WINDOW_HOURS} hours after the end, so that you can report a problem.`,
].join(' ')

function Price({ quote, name }: { quote: BookingQuote; name: string }) {
  const { amountCents, feeCents, providerCents, nights, isTaken, isSoon } = quote
  return (
    <>
      {isTaken && (
        <Notice
          tone="warning"
          text={`${name} has another booking at this time, and may decline.`}
        />
      )}
      <MoneyCard
        parts={[
          { label: `To ${name}`, cents: providerCents },
          { label: FEE_LABEL, cents: feeCents },
        ]}
        total={{
          label: nights ? `Total for ${plural(nights, 'night')}` : 'Total',
          cents: amountCents,
        }}
      />
      {isSoon && (
        <Notice
          tone="warning"
          text={`This starts within ${FREE_CANCELLATION_HOURS} hours. Once it is accepted, it is too late to cancel for free.`}
        />
      )}
    </>
  )
}

interface Props {
  provider: Provider
  offers: Offer[]
  firstOffer: Offer
  dogs: Dog[]
}

export function BookingForm({ provider, offers, firstOffer, dogs }: Props) {
  const [offerKey, setOfferKey] = useState(firstOffer.key)
  const offer = offers.find(({ key }) => key === offerKey) ?? firstOffer
  const { form, slot, setSlot, slotError, quote, price } = useBookingForm(provider, offer, dogs)
  const { control } = form
  const name = provider.user.displayName
  const takesPayments = useServerInfo().data?.payments !== null

  const footer = (
    <Stack gap="sm">
      <FormError control={control} />
      <Button
        label={price ? `Pay ${formatCents(price.amountCents)}` : 'Pay'}
        busy={form.busy}
        disabled={!takesPayments}
        onPress={form.submit}
      />
      <PaymentsNote />
    </Stack>
  )
  return (
    <Screen title={`Book ${name}`} footer={footer} offline={NEEDS_CONNECTION}>
      <ChipGroup
        label="Service"
        help={
          offer.sessions
            ? 'Choose the first session now, and the others once it is accepted.'
            : `${formatCents(offer.cents)} ${offer.unit}`
        }
        options={offers.map(({ key, label }) => ({ value: key, label }))}
        value={offer.key}
        onChange={setOfferKey}
      />
      <SlotFields
        value={slot}
        onChange={setSlot}
        timeZone={provider.timeZone}
        isStay={isStay(offer.service)}
        error={slotError}
      />
      <Controller
        control={control}
        name="dogId"
        render={({ field, fieldState }) => (
          <ChipGroup
            label="Dog"
            options={dogs.map((dog) => ({ value: dog.id, label: dog.name }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormText
        control={control}
        name="notes"
        label="Notes (optional)"
        placeholder="Habits, food, where to meet"
        multiline
      />
      {!slotError && (
        <QueryView query={{ ...quote, data: price }} skeleton={<Skeleton height={130} />}>
          {(quoted) => <Price quote={quoted} name={name} />}
        </QueryView>
      )}
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="Your booking is protected"
        text={PROTECTION}
      />
    </Screen>
  )
}
