import { View } from 'react-native';

import { useGetSkillObservationsQuery } from '../../store/milestoneEndpoints';
import { QueryContent } from '../QueryContent';
import { SkillRow } from './SkillRow';

export function SkillList({ child, milestone }) {
  const observationsQuery = useGetSkillObservationsQuery(child.id);

  return (
    <QueryContent query={observationsQuery}>
      {(observations) => (
        <View>
          {milestone.skills.map((skill) => (
            <SkillRow
              key={skill.id}
              child={child}
              milestoneId={milestone.id}
              skill={skill}
              observation={observations.find(({ skillId }) => skillId === skill.id)}
            />
          ))}
        </View>
      )}
    </QueryContent>
  );
}
