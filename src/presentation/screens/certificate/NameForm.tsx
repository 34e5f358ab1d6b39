import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Track } from '@/domain/catalog/schema';
import type { NameProblem } from '@/domain/certificates/name';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';

const words = strings.certificate;

interface Props {
  track: Track;
  onIssued(certificateId: string): void;
}

export function NameForm({ track, onIssued }: Props) {
  const { certificates } = useServices();
  const [name, setName] = useState('');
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
