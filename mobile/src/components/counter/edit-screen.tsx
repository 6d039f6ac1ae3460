import { refusalToChange, type Order } from '@kitchen/core';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Confirm } from '@/components/confirm';
import { currentSnapshot } from '@/hooks/use-day';
import { contentsOf, sameContents, settlementWords } from '@/lib/cart';
import { orderById } from '@/lib/lookup';
import { device } from '@/stores/this-device';
import { tell } from '@/stores/toast';

import { Settlement } from './cart-foot';
import { CartView } from './cart-view';

const { edit } = device;

async function save(opened: Order) {
  try {
    const saved = await edit.save(opened);
    const settlement = settlementWords(
      opened,
      saved.total_cents,
      currentSnapshot().kitchen.currency,
    );
    if (settlement) tell('warning', `#${saved.number} saved. ${settlement}`);
    else tell('good', `#${saved.number} saved`);
    router.back();
  } catch (error) {
    const current = orderById(currentSnapshot(), opened.id);
    if (current && refusalToChange(current)) router.back();
    throw error;
  }
}

export function EditScreen() {
  const opened = useStore(edit.store, (state) => state.opened);
  const [asking, setAsking] = useState(false);
  if (!opened || opened.day_id !== currentSnapshot().day?.id)
    return <Redirect href="/counter/orders" />;

  const leave = () => {
    if (sameContents(contentsOf(edit.store.getState()), opened)) router.back();
    else setAsking(true);
  };
  return (
    <>
      <CartView
        title={`Edit #${opened.number}`}
        summary="Nothing changes until you save"
        back={leave}
        cart={edit}
        note={opened.payment === 'paid' && <Settlement cart={edit} order={opened} />}
        sending={{ label: 'Save', testID: 'submit-order', send: () => save(opened) }}
      />
      {asking && (
        <Confirm
          title="Leave without saving?"
          detail={`#${opened.number} will stay as it was.`}
          yes={{ label: 'Discard changes', onPress: () => router.back() }}
          no="Keep editing"
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}
