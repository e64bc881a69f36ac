import { Suggestions } from '../../ui/chips';
import { themed, useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { RADIUS, SPACE } from '../../ui/theme';

type Props = { highlighted: boolean; value: string; onChange: (comment: string) => void };

export function CommentField({ highlighted, value, onChange }: Props) {
  const styles = useStyles();
  const words = useLocalization().t.inrEditor;
  return (
    <Column style={highlighted && styles.highlighted}>
      {highlighted && <Text colour="attention">{words.commentPrompt}</Text>}
      <TextField kind="note" label={words.comment} value={value} onChange={onChange} />
      {highlighted && <Suggestions phrases={words.suggestions} text={value} onChange={onChange} />}
    </Column>
  );
}

const useStyles = themed((colours) => ({
  highlighted: { padding: SPACE.m, borderRadius: RADIUS, backgroundColor: colours.attentionTint },
}));
