import type { Project } from '@smart-home/domain/schemas/project';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { FoldRow } from '@/components/ui/FoldRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useSync';
import { rememberProject, useProjects } from '@/queries/projects';
import { ProjectSummary } from './ProjectSummary';

function openProject(project: Project): void {
  rememberProject(project);
  router.navigate(`/projects/${project.id}`);
}

const FOLD = { id: 'archived' };

/** The server lists archived projects last. They fold into one row. */
function rowsOf(projects: Project[], unfolded: boolean): (Project | typeof FOLD)[] {
  const first = projects.findIndex(({ status }) => status === 'archived');
  if (first < 0) return projects;
  return [...projects.slice(0, first), FOLD, ...(unfolded ? projects.slice(first) : [])];
}

export function ProjectsScreen(): ReactElement {
  const list = useProjects();
  const online = useOnline();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Screen
      title="Projects"
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label="New project"
          disabledBecause={online ? undefined : 'A new project needs a connection'}
          onPress={() => router.navigate('/projects/new')}
        />
      }
    >
      <Loaded from={list}>
        {(projects) => (
          <CardList
            data={rowsOf(projects, unfolded)}
            keyExtractor={({ id }) => id}
            getItemType={(row) => ('name' in row ? 'project' : 'fold')}
            renderItem={({ item }) =>
              'name' in item ? (
                <Card onPress={() => openProject(item)}>
                  <ProjectSummary project={item} />
                </Card>
              ) : (
                <FoldRow
                  label="Archived"
                  icon={Archive}
                  tone="waiting"
                  open={unfolded}
                  onToggle={() => setUnfolded(!unfolded)}
                />
              )
            }
            onEndReached={list.loadMore}
            ListEmptyComponent={
              <EmptyState
                icon={Building}
                title="No projects yet"
                message="A project holds the jobs at one property, one for each unit."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
