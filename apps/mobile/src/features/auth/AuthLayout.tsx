import type { ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { Illustration } from '../../components/Illustration';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Stack } from '../../components/Stack';
import { useLayout } from '../../lib/useLayout';
import type { IllustrationName } from '../../theme/illustrations';
import { breakpoints, sizes } from '../../theme/tokens';

interface AuthLayoutProps {
  illustration: IllustrationName;
  header: ReactNode;
  /** The form. */
  children: ReactNode;
}

/** A centred form under its picture and header, or beside them in a wide landscape window. */
export function AuthLayout({ illustration, header, children }: AuthLayoutProps): ReactNode {
  const { isWideLandscape: isSideBySide, isShort } = useLayout();
  return (
    <ScrollScreen isCentred maxWidth={isSideBySide ? breakpoints.extraWide : sizes.formWidth}>
      <Columns
        isSideBySide={isSideBySide}
        startRatio={1.2}
        start={
          <Stack gap="xl">
            {(isSideBySide || !isShort) && <Illustration name={illustration} />}
            {header}
          </Stack>
        }
        end={children}
      />
    </ScrollScreen>
  );
}
