import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { AppState } from 'react-native';

import { dropDraft, keepDraft } from '@/actions/drafts';
import { changedFields, withFields, type Draft } from '@/core/drafts';
import { isInForeground } from '@/core/foreground';
import { useApp } from '@/hooks/useApp';

import { onOffer } from './onOffer';

interface DraftedForm<State> extends Pick<Draft, 'form' | 'recordId'> {
  /** The state with nothing to save. It must survive JSON. */
  start: State;
  nameOf: (state: State) => string;
  pathsOf?: (state: State) => string[];
  /** Takes out of a resumed draft what has ceased to exist. */
  mend?: (state: State) => State;
}

interface DraftedState<State> {
  state: State;
  setState: Dispatch<SetStateAction<State>>;
  unsaved: boolean;
}

const MOST_UNSTORED_MS = 500;

/** A form's state, stored as a draft until its screen is left, so that it outlives the app. */
export function useDraftedState<State extends object>({
  form,
  recordId,
  start,
  nameOf,
  pathsOf = () => [],
  mend = (state) => state,
}: DraftedForm<State>): DraftedState<State> {
  const app = useApp();
  const navigation = useNavigation();
  const route = useRoute();
  const { draft: resumedId } = useLocalSearchParams<{ draft?: string }>();
  const [resumed] = useState(() => onOffer.get().find(({ id }) => id === resumedId));
  const [id] = useState(() => resumed?.id ?? app.newId());
  const [state, setState] = useState(() =>
    resumed ? mend(withFields(start, resumed.fields)) : start,
  );
  const isStored = useRef(resumed !== undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const changes = changedFields(start, state);
  const unsaved = Object.keys(changes).length > 0;

  const store = useEffectEvent((isLeft = false) => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const isWanted = unsaved && !isLeft;
    if (!isWanted && !isStored.current) return;
    isStored.current = isWanted;
    // An edit keeps only its changes, so that resuming it undoes nothing that was saved since.
    const fields = recordId === null ? changedFields({}, state) : changes;
    const draft = { id, form, recordId, name: nameOf(state), paths: pathsOf(state), fields };
    // The form still has it all, and Save will say what is wrong with the storage.
    (isWanted ? keepDraft(app, draft) : dropDraft(app, id)).catch(() => undefined);
  });

  useEffect(() => {
    if (unsaved && isInForeground()) timer.current ??= setTimeout(() => store(), MOST_UNSTORED_MS);
    else store();
  }, [state, unsaved]);

  useEffect(() => onOffer.set(onOffer.get().filter((draft) => draft !== resumed)), [resumed]);

  // A form that closes while its route is still there was not left: the app around it has failed.
  const close = useEffectEvent(() =>
    store(!navigation.getState()?.routes.some(({ key }) => key === route.key)),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => store());
    return () => {
      subscription.remove();
      close();
    };
  }, []);

  return { state, setState, unsaved };
}
