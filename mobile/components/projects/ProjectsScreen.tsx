import type { Project } from '@smart-home/domain/schemas/project';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useSync';
import { rememberProject, useProjects } from '@/queries/projects';
import { ProjectSummary } from './ProjectSummary';

function openProject(project: Project): void {
  rememberProject(project);
  router.navigate(`/projects/${project.id}`);
}

export function ProjectsScreen(): ReactElement {
  const list = useProjects();
  const online = useOnline();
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
            data={projects}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Card onPress={() => openProject(item)}>
                <ProjectSummary project={item} />
              </Card>
            )}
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
