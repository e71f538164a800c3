import { deferredScreen } from '@/features/shell/deferredScreen';

export default deferredScreen('backup');
