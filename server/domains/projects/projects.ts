import { foldForSearch } from '@erp/core/rules/typed-text';
import type { NewProject, Project, ProjectChanges, ProjectQuery } from '@erp/core/schemas/projects';
import { costCenters, projects } from '../../db/schema';
import { refused } from '../../failure';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { findRow, ifGiven, matching, newId, own } from '../shared/rows';
import { withTotals } from './totals';

const announceProjects = (ctx: Context) =>
  ctx.announce({ topic: 'projects' }, { anyOf: ['proj.manage'] });

/** The first step of any change within a project: such changes take turns. */
export function holdProject(ctx: Context, id: string) {
  announceProjects(ctx);
  return findRow(ctx, projects, id, 'Project', { lock: true });
}

export async function holdActiveProject(ctx: Context, id: string) {
  const project = await holdProject(ctx, id);
  if (project.status === 'closed')
    throw refused('project_closed', 'A closed project takes no new work');
  return project;
}

export function listProjects(ctx: Context, query: ProjectQuery) {
  const where = own(
    ctx,
    projects,
    ifGiven(projects.status, query.status),
    matching(projects.searchText, query.q),
  );
  return listPage(
    ctx.db.select().from(projects),
    { where, by: { searchText: projects.searchText, id: projects.id } },
    query,
  );
}

export const getProject = async (ctx: Context, id: string) =>
  withTotals(ctx, await findRow(ctx, projects, id, 'Project'));

function saveProject(ctx: Context, project: Project) {
  const { id, name, clientName, costCenterId } = project;
  ctx.stage.upsert(costCenters, [{ id: costCenterId, name, projectId: id }]);
  ctx.stage.upsert(projects, [{ ...project, searchText: foldForSearch(`${name} ${clientName}`) }]);
  return withTotals(ctx, project);
}

export function createProject(ctx: Context, input: NewProject) {
  announceProjects(ctx);
  return saveProject(ctx, { ...input, costCenterId: newId(), status: 'active' });
}

export const updateProject = async (ctx: Context, id: string, changes: ProjectChanges) =>
  saveProject(ctx, { ...(await holdProject(ctx, id)), ...changes });
