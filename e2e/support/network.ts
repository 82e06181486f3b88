function createUrlMatcher(route) {
    const pathPattern = new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`);
    return url => url.hostname === '127.0.0.1' && pathPattern.test(url.pathname);
}

async function interceptRoute(page, route, handleRequest) {
    const matchUrl = createUrlMatcher(route);
    await page.route(matchUrl, interception =>
        interception.request().method() === route.method ? handleRequest(interception) : interception.fallback()
    );
    return () => page.unroute(matchUrl);
}

/** Suspends the requests to `route`, an entry of `apiRoutes`. Returns the function that resumes them. */
export async function suspendRoute(page, route) {
    const { promise, resolve } = Promise.withResolvers();
    await interceptRoute(page, route, interception => promise.then(() => interception.fallback()));
    return resolve;
}

/** Responds to `route` with `status` and the error `code`. Returns the function that removes the interception. */
export function failRoute(page, route, status = 500, code = 'internal_error') {
    return interceptRoute(page, route, interception =>
        interception.fulfill({ status, headers: { 'access-control-allow-origin': '*' }, json: { code, message: code } })
    );
}

/** Forwards the next request to `route` to the API, and drops its response. */
export function dropNextResponse(page, route) {
    let isDropped = false;
    return interceptRoute(page, route, async interception => {
        if (isDropped) return interception.fallback();
        isDropped = true;
        await interception.fetch();
        return interception.abort();
    });
}
