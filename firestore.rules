rules_version = '2';

// A client writes only documents that it owns. Shared documents change through callable functions.
// Whatever is not matched here (secrets, receipts, attachment chunks, phone numbers) is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(agentId) {
      return request.auth != null && request.auth.uid == agentId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/agents/$(request.auth.uid)).data;
    }

    function isActiveAgent(workspaceId) {
      return request.auth != null && getCaller().active && getCaller().workspaceId == workspaceId;
    }

    // The same condition as isSubscriptionGateOpen in domain/rules/subscriptionGate.ts.
    function isGateOpen(workspaceId) {
      let workspace = get(/databases/$(database)/documents/workspaces/$(workspaceId)).data;
      return workspace.subscriptionStatus == 'active'
        || (workspace.subscriptionStatus in ['trial', 'past_due']
          && request.time.toMillis() <= workspace.subscriptionEndsAt);
    }

    function isMember(workspaceId) {
      return isActiveAgent(workspaceId) && isGateOpen(workspaceId);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    // The app syncs by updatedAt, so every write must set it to the server's time.
    function hasFields(fields) {
      let data = request.resource.data;
      return data.keys().toSet() == fields.concat(['updatedAt']).toSet()
        && data.updatedAt == request.time;
    }

    function changesOnly(fields) {
      let data = request.resource.data;
      return data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt']))
        && data.updatedAt == request.time;
    }

    match /agents/{agentId} {
      allow read: if isOwner(agentId) || isMember(resource.data.workspaceId);
      allow update: if isOwner(agentId)
        && isMember(resource.data.workspaceId)
        && changesOnly(['displayName', 'pushEnabled', 'locale'])
        && isText(request.resource.data.displayName, 80)
        && request.resource.data.pushEnabled is bool
        && request.resource.data.locale in ['en', 'de'];

      match /deviceTokens/{tokenId} {
        allow read, delete: if isOwner(agentId);
        allow create, update: if isOwner(agentId)
          && isMember(getCaller().workspaceId)
          && hasFields(['token', 'platform'])
          && isText(request.resource.data.token, 1024)
          && request.resource.data.platform in ['ios', 'android'];
      }
    }

    match /invites/{inviteId} {
      allow read: if isMember(resource.data.workspaceId) && getCaller().role == 'admin';
    }

    // The Calls tab lists the calls of all conversations.
    match /{conversationPath=**}/calls/{callId} {
      allow list: if isMember(resource.data.workspaceId);
    }

    match /workspaces/{workspaceId} {
      // Readable behind a closed gate, which the app needs in order to show and recheck it.
      allow get: if isActiveAgent(workspaceId);

      match /{collectionName}/{documentId} {
        allow read: if isMember(workspaceId) && collectionName in
          ['channels', 'contacts', 'conversations', 'identities', 'presence', 'templates'];
      }

      match /presence/{agentId} {
        allow delete: if isOwner(agentId) && isMember(workspaceId);
        allow create, update: if isOwner(agentId)
          && isMember(workspaceId)
          && hasFields(['conversationId'])
          && isText(request.resource.data.conversationId, 128);
      }

      match /conversations/{conversationId} {
        // A conversation that a merge removed still takes notes: the surviving timeline shows them.
        function acceptsNotes() {
          let conversation = get(/databases/$(database)/documents/workspaces/$(workspaceId)/conversations/$(conversationId)).data;
          return conversation.deletedAt == null || conversation.mergedIntoId != null;
        }

        match /messages/{messageId} {
          allow read: if isMember(workspaceId);
        }

        match /calls/{callId} {
          allow read: if isMember(workspaceId);
          allow update: if isOwner(resource.data.agentId)
            && isMember(workspaceId)
            && changesOnly(['summary'])
            && (request.resource.data.summary == null || isText(request.resource.data.summary, 5000));
        }

        match /notes/{noteId} {
          allow read: if isMember(workspaceId);
          allow create: if isOwner(request.resource.data.agentId)
            && isMember(workspaceId)
            && acceptsNotes()
            && hasFields(['id', 'conversationId', 'agentId', 'authorName', 'body', 'createdAt'])
            && request.resource.data.id == noteId
            && request.resource.data.conversationId == conversationId
            && request.resource.data.authorName == getCaller().displayName
            && request.resource.data.createdAt is int
            && isText(request.resource.data.body, 10000);
          // The outbox writes a note again when the first response was lost.
          allow update: if isOwner(resource.data.agentId)
            && isMember(workspaceId)
            && changesOnly(['authorName'])
            && request.resource.data.authorName == getCaller().displayName;
        }
      }
    }
  }
}
