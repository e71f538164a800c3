import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { useApp } from '@/hooks/useApp';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { OPEN_FOOD_FACTS_URL } from '@/services/productLookup/openFoodFacts';
import { Banner } from '@/ui/Banner';
import { showError } from '@/ui/toast';

import type { LookupState } from './useProductLookup';

const copy = captureCopy.lookup;
const WORTH_RETRYING: LookupState['stage'][] = ['offline', 'busy', 'noAnswer'];

export function ProductBanner({
  code,
  stage,
  pictureNote,
  retry,
}: LookupState & { code: string }): ReactElement {
  const { isStandIn } = useApp().productLookup;
  const failed = WORTH_RETRYING.includes(stage);
  const credited = !isStandIn && (stage === 'found' || stage === 'nameless');
  const source = {
    label: copy.source,
    onPress: () => void openURL(`${OPEN_FOOD_FACTS_URL}/product/${code}`).catch(showError),
  };
  return (
    <Banner
      tone={failed ? 'warning' : 'accent'}
      actions={failed ? [{ label: commonCopy.retry, onPress: retry }] : credited ? [source] : []}
    >
      {[isStandIn && copy.standIn, copy[stage], credited && copy.credit, pictureNote]
        .filter(Boolean)
        .join(' ')}
    </Banner>
  );
}
