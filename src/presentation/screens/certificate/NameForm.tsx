import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Track } from '@/domain/catalog/schema';
import type { NameProblem } from '@/domain/certificates/name';

import { Button } from '../../components/common/controls/Button';
import { TextField } from '../../components/common/controls/TextField';
import { AppText } from '../../components/common/display/AppText';
import { HeroCard } from '../../components/common/layout/HeroCard';
import { useServices } from '../../hooks/useServices';

const words = strings.certificate;

interface Props {
  track: Track;
  initialName: string;
  onIssued(certificateId: string): void;
}

export function NameForm({ track, initialName, onIssued }: Props) {
  const { certificates } = useServices();
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState<NameProblem>();
  const issue = () => {
    const issued = certificates.issue(track.id, name);
    if (!('problem' in issued)) onIssued(issued.id);
    else if (issued.problem !== 'unfinished') setProblem(issued.problem);
  };
  return (
    <HeroCard>
      <AppText variant="heading">{strings.tracks.finished(track.title)}</AppText>
      <AppText tone="secondary">{words.intro}</AppText>
      <TextField
        testID="certificate-name"
        errorTestID="certificate-error"
        label={words.name}
        error={problem && words.nameProblem[problem]}
        autoComplete="name"
        autoCorrect={false}
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={issue}
      />
      <Button
        testID="certificate-issue"
        icon="award"
        label={strings.tracks.issueCertificate}
        onPress={issue}
      />
    </HeroCard>
  );
}
