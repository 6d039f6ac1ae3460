import { router, useNavigation, type Href } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useUnloadQuestion } from './use-unload-question';

/** A form's ways out. While it holds unsaved typing, each of them but `saved` asks first. */
export function useExit(home: Href, unsaved: boolean) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [heldUp, setHeldUp] = useState<{ goOn: () => void }>();

  useUnloadQuestion(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    const goOn = () => navigation.dispatch(data.action);
    if (isSaved.current) goOn();
    else setHeldUp({ goOn });
  });

  function back() {
    // A slow save may end after its form was left.
    if (navigation.isFocused()) goBack(home);
  }

  return {
    back,
    saved: (next?: Href) => {
      isSaved.current = true;
      if (next && navigation.isFocused()) router.replace(next);
      else back();
    },
    discard: heldUp?.goOn,
    stay: () => setHeldUp(undefined),
  };
}

export type Exit = ReturnType<typeof useExit>;

/** To the screen before. After a reload there is none, and `home` stands in. */
export function goBack(home: Href) {
  if (router.canDismiss()) router.dismiss();
  else router.replace(home);
}
