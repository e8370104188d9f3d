"""The executable schema: type definitions bound to their resolvers."""

from collections.abc import Callable
from pathlib import Path
from typing import Any

from graphql import (
    GraphQLFieldResolver,
    GraphQLObjectType,
    GraphQLResolveInfo,
    GraphQLScalarType,
    GraphQLSchema,
    extend_schema,
    parse,
)
from pydantic.alias_generators import to_snake

from dev.simulator.api import other_families, queries, signatures, updates
from dev.simulator.api.computed_fields import COMPUTED_FIELDS
from dev.simulator.api.context import Call, RequestContext, RootResolver
from dev.simulator.api.scalars import filter_html, format_datetime, parse_datetime
from dev.simulator.errors import UnauthenticatedError

_TYPE_DEFINITIONS_DIRECTORY = Path(__file__).parent / "type_definitions"

_ROOT_RESOLVERS: dict[str, RootResolver] = {
    "me": queries.get_current_user,
    "myCompanies": queries.list_my_companies,
    "companyInfos": queries.get_company_profile,
    "form": queries.get_form,
    "formsLifeCycle": queries.list_status_logs,
    "formPdf": queries.create_download_link,
    "createPdfAccessToken": queries.create_road_control_link,
    "signEmissionForm": signatures.sign_emission,
    "signTransportForm": signatures.sign_transport,
    "updateForm": updates.update_form,
    "updateFormTransporter": updates.update_form_transporter,
    "updateTransporterFields": updates.update_transporter_fields,
    **dict.fromkeys(other_families.SPECIFIC_STATUSES, other_families.list_family_slips),
}


def _resolve_root_field(
    _root: None, info: GraphQLResolveInfo[RequestContext], **arguments: object
) -> object:
    context = info.context
    context.executed_operations.append(info.field_name)
    context.simulator.log.record_operation(info.field_name)
    if context.user is None:
        raise UnauthenticatedError
    call = Call(
        context.simulator,
        context.register,
        context.base_url,
        context.user,
        info.field_name,
        context.wait_for_array_reads,
    )
    if info.field_name == "forms":
        slips = queries.list_forms(call, arguments)
        return context.listing_cache.remove_rendered_slips(str(info.path.key), slips)
    return _ROOT_RESOLVERS[info.field_name](call, arguments)


def _create_computed_resolver(
    compute: Callable[[Any, RequestContext], object],
) -> GraphQLFieldResolver:
    return lambda source, info: compute(source, info.context)


def _create_stored_resolver(field_name: str) -> GraphQLFieldResolver:
    attribute_name = to_snake(field_name)

    def resolve_field(source: object, _info: GraphQLResolveInfo[RequestContext]) -> object:
        value = source[field_name] if isinstance(source, dict) else getattr(source, attribute_name)
        return filter_html(value) if isinstance(value, str) else value

    return resolve_field


def _build_schema() -> GraphQLSchema:
    date_time = GraphQLScalarType(
        "DateTime", coerce_output_value=format_datetime, coerce_input_value=parse_datetime
    )
    sources = [path.read_text() for path in sorted(_TYPE_DEFINITIONS_DIRECTORY.glob("*.graphql"))]
    document = parse("".join(sources) + other_families.generate_type_definitions())
    schema = extend_schema(GraphQLSchema(types=[date_time]), document)

    for type_name, graphql_type in schema.type_map.items():
        if type_name.startswith("__") or not isinstance(graphql_type, GraphQLObjectType):
            continue
        for field_name, field in graphql_type.fields.items():
            if type_name in ("Query", "Mutation"):
                field.resolve = _resolve_root_field
            elif compute := COMPUTED_FIELDS.get((type_name, field_name)):
                field.resolve = _create_computed_resolver(compute)
            else:
                field.resolve = _create_stored_resolver(field_name)
    return schema


SCHEMA = _build_schema()
