import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

export function AppRoot({ backgroundColor, children }) {
  const { language } = useTranslation().i18n;

  useEffect(() => {
    document.documentElement.lang = language;
    document.body.style.backgroundColor = backgroundColor;
  }, [language, backgroundColor]);

  return children;
}
