import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { localeSchema, type Locale } from '@/domain/models/common';
import { playHaptic } from '@/lib/haptics';

import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface LanguageRowProps {
  title: string;
  selectedLocale: Locale;
  onSelect: (locale: Locale) => void;
  disabled?: boolean;
}

export function LanguageRow({
  title,
  selectedLocale,
  onSelect,
  disabled,
}: LanguageRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLocale(locale: Locale): void {
    playHaptic('selection');
    setIsSheetOpen(false);
    onSelect(locale);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={t(`settings.languages.${selectedLocale}`)}
        hasChevron
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {localeSchema.options.map((locale) => (
          <ListRow
            key={locale}
            title={t(`settings.languages.${locale}`)}
            isSelected={locale === selectedLocale}
            onPress={() => selectLocale(locale)}
          />
        ))}
      </Sheet>
    </>
  );
}
