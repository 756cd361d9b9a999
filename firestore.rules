rules_version = '2';

// What is not named here is the server's alone: accounts, grants, recounts, archives and files.
service cloud.firestore {
  match /databases/{database}/documents {
    // Read on every request, because a token outlives a change to its account by up to an hour.
    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActive() {
      return request.auth != null
        && account().disabled == false
        && account().passwordVersion == request.auth.token.passwordVersion;
    }

    function isMyCompany(licensee, company) {
      return licensee == request.auth.token.licensee
        && (company == request.auth.token.company || company == account().company);
    }

    // A project for named interviewers, or a retired one, has `restrictedCompany` for `company`.
    function isAssigned(project) {
      let named = project.get('interviewers', null);
      return isMyCompany(project.licensee, project.get('company', project.get('restrictedCompany', null)))
        && project.get('retired', false) != true
        && (named == null || named.hasAny([account().userName, account().userName.lower()]));
    }

    function hasExactly(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function isOwnedBeforeAndAfter() {
      return request.resource.data.interviewerId == request.auth.uid
        && (resource == null || resource.data.interviewerId == request.auth.uid);
    }

    function isTextOrNull(value) {
      return value == null || value is string;
    }

    // A demonstration account counts its interviews upwards. Only the server starts a new day.
    match /users/{userId}/allowances/interviews {
      function isOneMore(before, after) {
        return after.diff(before).affectedKeys().hasOnly(['count', 'projectId', 'interviewId', 'at'])
          && after.count == before.get('count', 0) + 1
          && after.count <= 1000
          && after.projectId is string
          && after.interviewId is string
          && after.at == request.time;
      }

      allow create, update: if isActive()
        && userId == request.auth.uid
        && account().role == 'demo'
        && isOneMore(resource == null ? {} : resource.data, request.resource.data);
    }

    match /projects/{projectId} {
      allow get: if isActive() && isAssigned(resource.data);
      // Rules cannot filter a query, so only a query on `company` is allowed.
      allow list: if isActive() && isMyCompany(resource.data.licensee, resource.data.company);

      // A grant holds whatever becomes of the project. App 1.0 may send before it has been given one.
      function takesMyWork() {
        return isActive()
          && (exists(/databases/$(database)/documents/users/$(request.auth.uid)/grants/$(projectId))
            || isAssigned(get(/databases/$(database)/documents/projects/$(projectId)).data));
      }

      // No client reads or deletes an interview, so a lost tablet gives away nothing that was sent.
      match /interviews/{interviewId} {
        // A request may evaluate 1,000 expressions. A split text costs a few, a list one for each name.
        function interviewFields() {
          return ('formatVersion id projectId projectVersion contentHash interviewerId state outcome'
            + ' endReason practice cells startedAt completedAt durationMs currentPageId rotationSeed'
            + ' language answers variables mediaIds pageTimes flags label note deviceId appVersion'
            + ' utcOffsetMin sentAt receivedAt'
            // Optional fields follow.
          ).split(' ');
        }

        // Reading a field that is absent refuses the write, so an optional one is read with get().
        function isInterview(data) {
          return data.keys().hasOnly(interviewFields())
            && data.formatVersion == 1
            && data.id == interviewId
            && data.projectId == projectId
            && data.projectVersion is int
            && data.contentHash is string
            && data.state == 'complete'
            && data.outcome in ['complete', 'screened_out', 'quota_full', 'broken_off']
            && data.practice is bool
            && data.cells is list
            && data.startedAt is timestamp
            && data.completedAt is timestamp
            && isTextOrNull(data.endReason)
            && data.durationMs is number
            && data.currentPageId is string
            && data.rotationSeed is int
            && data.language is string
            && data.pageTimes is list
            && data.flags is list
            && data.deviceId is string
            && data.appVersion is string
            && data.utcOffsetMin is int
            && data.answers is list
            && data.variables is map
            && data.mediaIds is list
            && isTextOrNull(data.label)
            && isTextOrNull(data.note)
            && data.sentAt is timestamp
            && data.receivedAt == request.time;
        }

        function isCountedInThisBatch() {
          let allowance = getAfter(
            /databases/$(database)/documents/users/$(request.auth.uid)/allowances/interviews
          ).data;
          return allowance.at == request.time
            && allowance.projectId == projectId
            && allowance.interviewId == interviewId;
        }

        allow create, update: if takesMyWork()
          && isOwnedBeforeAndAfter()
          && isInterview(request.resource.data)
          && (account().role == 'interviewer' || isCountedInThisBatch());

        match /media/{mediaId} {
          function belongsToMyInterview() {
            let interview = get(
              /databases/$(database)/documents/projects/$(projectId)/interviews/$(interviewId)
            ).data;
            return interview.interviewerId == request.auth.uid && mediaId in interview.mediaIds;
          }

          function isMediaRecord(data) {
            return hasExactly([
                'formatVersion', 'id', 'interviewId', 'interviewerId', 'questionId', 'round',
                'kind', 'contentType', 'sizeBytes', 'remoteUrl', 'uploaded'
              ])
              && data.formatVersion == 1
              && data.id == mediaId
              && data.interviewId == interviewId
              && data.questionId is string
              && isTextOrNull(data.round)
              && data.kind in ['photo', 'audio']
              && data.contentType is string
              && data.sizeBytes is int
              && data.remoteUrl is string
              && data.uploaded == true;
          }

          function passedTheUploadCap() {
            return get(
              /databases/$(database)/documents/users/$(request.auth.uid)/uploads/$(mediaId)
            ).data.interviewId == interviewId;
          }

          allow create, update: if takesMyWork()
            && isOwnedBeforeAndAfter()
            && belongsToMyInterview()
            && isMediaRecord(request.resource.data)
            && (account().role == 'interviewer' || passedTheUploadCap());
        }
      }
    }
  }
}
