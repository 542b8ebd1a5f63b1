import { useEffect, useState } from 'react';
import { AppText } from '@/components/AppText';
import { useStores } from '@/hooks/useStores';
import { formatBytes } from '@/utils/format';
import { version } from '../../../package.json';

export function VersionLine() {
  const { services, toasts } = useStores();
  const [usedBytes, setUsedBytes] = useState<number | null>(null);

  useEffect(() => {
    toasts
      .runOrShowError("Couldn't measure the storage used", () => services.fileSystem.getUsedBytes())
      .then(setUsedBytes);
  }, [services, toasts]);

  return (
    <AppText className="text-center" size="footnote" tone="muted">
      {`Stillroom ${version}${usedBytes === null ? '' : ` · ${formatBytes(usedBytes)} used`}`}
    </AppText>
  );
}
