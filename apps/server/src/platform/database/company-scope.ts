import {
  AliasNode,
  BinaryOperationNode,
  ColumnNode,
  type DeleteQueryNode,
  IdentifierNode,
  type InsertQueryNode,
  JoinNode,
  type Kysely,
  OnNode,
  type OperationNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  type QueryId,
  ReferenceNode,
  type SelectQueryNode,
  TableNode,
  type UpdateQueryNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
} from 'kysely';
import type { Database } from './open.ts';
import { type CompanyTables, USER_TABLES } from './tables/index.ts';

export type CompanyDb = Kysely<CompanyTables>;

/** A database in which only one company's rows exist: every query is filtered by it, and every new row belongs to it. */
export function scopeToCompany(db: Database, companyId: string) {
  const scoper = new CompanyScoper(companyId);
  return db.withPlugin({
    transformQuery: ({ node, queryId }) => scoper.transformNode(node, queryId),
    transformResult: async ({ result }) => result,
  }) as unknown as CompanyDb;
}

const nameOf = (table: TableNode) => table.table.identifier.name;
const isScoped = (table: TableNode) => !USER_TABLES.includes(nameOf(table));

/** These cannot hold a query, and are most of any query's nodes. */
const LEAVES = new Set<OperationNode['kind']>([
  'ColumnNode',
  'OperatorNode',
  'PrimitiveValueListNode',
  'ReferenceNode',
  'TableNode',
  'ValueNode',
]);

class CompanyScoper extends OperationNodeTransformer {
  constructor(private readonly companyId: string) {
    super();
  }

  override transformNode<Node extends OperationNode | undefined>(node: Node, queryId?: QueryId): Node {
    return !node || LEAVES.has(node.kind) ? node : super.transformNode(node, queryId);
  }

  protected override transformSelectQuery(query: SelectQueryNode, queryId?: QueryId): SelectQueryNode {
    const node = super.transformSelectQuery(query, queryId);
    return { ...node, where: this.narrow(node.where, node.from?.froms ?? []) };
  }

  protected override transformUpdateQuery(query: UpdateQueryNode, queryId?: QueryId): UpdateQueryNode {
    const node = super.transformUpdateQuery(query, queryId);
    return {
      ...node,
      where: this.narrow(node.where, [...(node.table ? [node.table] : []), ...(node.from?.froms ?? [])]),
    };
  }

  protected override transformDeleteQuery(query: DeleteQueryNode, queryId?: QueryId): DeleteQueryNode {
    const node = super.transformDeleteQuery(query, queryId);
    return { ...node, where: this.narrow(node.where, node.from.froms) };
  }

  protected override transformJoin(join: JoinNode, queryId?: QueryId): JoinNode {
    const node = super.transformJoin(join, queryId);
    const owned = this.ownership(node.table);
    if (!owned) return node;
    return JoinNode.cloneWithOn({ ...node, on: node.on && OnNode.create(ParensNode.create(node.on.on)) }, owned);
  }

  protected override transformInsertQuery(query: InsertQueryNode, queryId?: QueryId): InsertQueryNode {
    const node = super.transformInsertQuery(query, queryId);
    if (!node.into || !isScoped(node.into)) return node;
    if (!node.values || !ValuesNode.is(node.values)) throw new Error('A company inserts plain values only.');
    const rows = node.values.values.map((row) =>
      PrimitiveValueListNode.is(row)
        ? PrimitiveValueListNode.create([...row.values, this.companyId])
        : ValueListNode.create([...row.values, ValueNode.create(this.companyId)]),
    );
    return {
      ...node,
      columns: [...(node.columns ?? []), ColumnNode.create('companyId')],
      values: ValuesNode.create(rows),
    };
  }

  private narrow(where: WhereNode | undefined, sources: readonly OperationNode[]) {
    return sources.reduce<WhereNode | undefined>(
      (narrowed, source) => {
        const owned = this.ownership(source);
        if (!owned) return narrowed;
        return narrowed ? WhereNode.cloneWithOperation(narrowed, 'And', owned) : WhereNode.create(owned);
      },
      where && WhereNode.create(ParensNode.create(where.where)),
    );
  }

  /** The condition that a table's row is this company's. A subquery needs none, as it is scoped itself. */
  private ownership(source: OperationNode) {
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table) || !isScoped(table)) return undefined;
    const name = AliasNode.is(source) && IdentifierNode.is(source.alias) ? source.alias.name : nameOf(table);
    const column = ColumnNode.create(nameOf(table) === 'companies' ? 'id' : 'companyId');
    return BinaryOperationNode.create(
      ReferenceNode.create(column, TableNode.create(name)),
      OperatorNode.create('='),
      ValueNode.create(this.companyId),
    );
  }
}
