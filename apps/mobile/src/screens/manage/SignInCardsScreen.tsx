import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { SignInCardBatch } from '../../api/generated/endpoints.schemas';
import { SignInCards } from '../../features/manage/cards/SignInCards';

type SignInCardsScreenProps = StaticScreenProps<{ batch: SignInCardBatch }>;

export function SignInCardsScreen({ route }: SignInCardsScreenProps): ReactNode {
  return <SignInCards batch={route.params.batch} onDone={useNavigation().goBack} />;
}
