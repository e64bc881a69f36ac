import { createStylesHook, useLocalization } from '../../ui/environment';
import { Suggestions } from '../../ui/inputs/chips';
import { TextField } from '../../ui/inputs/TextField';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';

type Props = { highlighted: boolean; value: string; onChange: (comment: string) => void };

export function CommentField({ highlighted, value, onChange }: Props) {
  const styles = useStyles();
  const messages = useLocalization().t.inrEditor;
  return (
    <Column style={highlighted && styles.highlighted}>
      {highlighted && <Text colour="attention">{messages.commentPrompt}</Text>}
      <TextField kind="note" label={messages.comment} value={value} onChange={onChange} />
      {highlighted && (
        <Suggestions phrases={messages.suggestions} text={value} onChange={onChange} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colours) => ({
  highlighted: { padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colours.attentionTint },
}));
