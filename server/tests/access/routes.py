"""Finds the routes that take an id."""

from fastapi.routing import iter_route_contexts


def contains_uuid(node, schemas):
    """True if the OpenAPI fragment `node` has a UUID at any depth."""
    if isinstance(node, list):
        return any(contains_uuid(child, schemas) for child in node)
    if not isinstance(node, dict):
        return False
    if "$ref" in node:
        return contains_uuid(schemas[node["$ref"].rpartition("/")[2]], schemas)
    return node.get("format") == "uuid" or contains_uuid(list(node.values()), schemas)


def list_routes_with_id(app):
    """Return each route with a path parameter, or with a UUID in its query or body."""
    document = app.openapi()

    def has_id(method, path):
        operation = document["paths"].get(path, {}).get(method.lower(), {})
        inputs = [operation.get("parameters"), operation.get("requestBody")]
        return "{" in path or contains_uuid(inputs, document["components"]["schemas"])

    return {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ()
        if has_id(method, route.path)
    }
