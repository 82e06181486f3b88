function createUrlMatcher(route) {
    const pathPattern = new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`);
    return url => url.hostname === '127.0.0.1' && pathPattern.test(url.pathname);
}

async function interceptRoute(page, route, handleRequest) {
    const matchUrl = createUrlMatcher(route);
    await page.route(matchUrl, intercepted =>
        intercepted.request().method() === route.method ? handleRequest(intercepted) : intercepted.fallback()
    );
    return () => page.unroute(matchUrl);
}

/** Holds back the requests of an `apiRoutes` entry. Returns the function that lets them through. */
export async function holdRoute(page, route) {
    const { promise, resolve } = Promise.withResolvers();
    await interceptRoute(page, route, intercepted => promise.then(() => intercepted.fallback()));
    return resolve;
}

/** Answers an `apiRoutes` entry with an API error. Returns the function that restores it. */
export function failRoute(page, route, status = 500, code = 'internal_error') {
    return interceptRoute(page, route, intercepted =>
        intercepted.fulfill({ status, headers: { 'access-control-allow-origin': '*' }, json: { code, message: code } })
    );
}

/** Lets the API commit the next request of an `apiRoutes` entry, and drops its response. */
export function dropNextResponse(page, route) {
    let isDropped = false;
    return interceptRoute(page, route, async intercepted => {
        if (isDropped) return intercepted.fallback();
        isDropped = true;
        await intercepted.fetch();
        return intercepted.abort();
    });
}
