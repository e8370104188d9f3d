"""The GraphQL API: schema, resolvers and execution."""
