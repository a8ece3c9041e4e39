import { useTranslation } from 'react-i18next';

import { CodeBoxes } from './CodeBoxes';

export function OwnLinkCode({ code }: { code: string }) {
  const { t } = useTranslation('couple');
  // Spaces make screen readers spell the code.
  const accessibilityLabel = t('ownCodeLabel', { code: Array.from(code).join(' ') });
  return <CodeBoxes code={code} variant="filled" accessibilityLabel={accessibilityLabel} />;
}
