import { countOf } from '@smart-home/domain/rules/wording';
import type { Template } from '@smart-home/domain/schemas/template';
import { router } from 'expo-router';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useFirstSync, useOnline, useTemplates } from '@/hooks/useSync';
import { syncNow } from '@/services/edits';

const NO_REPLY = { message: 'The server did not answer, so the templates are not on this phone yet.' };

export function TemplatesScreen(): ReactElement {
  const templates = useTemplates();
  const firstSync = useFirstSync();
  const online = useOnline();
  // With no socket, a colleague's new template would wait for the next poll.
  useEffect(() => void syncNow(), []);
  return (
    <Screen
      title="Templates"
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label="New template"
          disabledBecause={online ? undefined : 'A new template needs a connection'}
          onPress={() => router.navigate('/templates/new')}
        />
      }
    >
      {firstSync === 'done' || templates.length > 0 ? (
        <CardList
          data={templates}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TemplateCard template={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={LayoutList}
              title="No templates yet"
              message="List the tasks for a unit once, then apply them to any jobs."
            />
          }
        />
      ) : (
        <NotLoaded error={firstSync === 'failed' ? NO_REPLY : null} refetch={syncNow} />
      )}
    </Screen>
  );
}

function TemplateCard({ template: { id, name, tasks } }: { template: Template }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/templates/${id}`)}>
      <Column gap="xs">
        <Row spread>
          <AppText variant="title">{name}</AppText>
          <Tag tone="waiting" label={countOf(tasks.length, 'task')} />
        </Row>
        <AppText ink="muted" numberOfLines={2}>
          {tasks.map(({ title }) => title).join(' · ')}
        </AppText>
      </Column>
    </Card>
  );
}
