import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMMENT_LENGTH } from '../../api/limits';
import { Button } from '../../components/Button';
import { ChipScroller } from '../../components/ChipScroller';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme/tokens';

import { useCommentDraft } from './useCommentDraft';

interface CommentComposerProps {
  recordId: string;
  isOwner: boolean;
  autoFocus?: boolean;
}

export function CommentComposer({ recordId, isOwner, autoFocus }: CommentComposerProps): ReactNode {
  const { t } = useTranslation('comments');
  const { text, canSend, error, changeText, sendComment } = useCommentDraft(recordId);
  const phrases = t(isOwner ? 'ownerPhrases' : 'phrases', { returnObjects: true });

  return (
    <>
      <ChipScroller>
        {phrases.map((phrase) => (
          <Button
            key={phrase}
            isCompact
            variant="container"
            label={phrase}
            onPress={() => changeText(`${text.trimEnd()} ${phrase}`.trimStart())}
          />
        ))}
      </ChipScroller>
      {/* Above the field, where the keyboard does not cover it. */}
      <ErrorNotice error={error} />
      <TextField
        multiline
        isLabelHidden
        autoFocus={autoFocus}
        label={t('fieldLabel')}
        placeholder={t('placeholder')}
        maxLength={MAX_COMMENT_LENGTH}
        value={text}
        onChangeText={changeText}
        trailing={
          <View style={styles.sendButton}>
            <IconButton
              variant="primary"
              icon="arrow-up"
              label={t('send')}
              disabled={!canSend}
              onPress={sendComment}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  sendButton: { alignSelf: 'flex-end', padding: spacing.md, paddingLeft: spacing.none },
});
